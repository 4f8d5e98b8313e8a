import type { Order as OrderView, Pickup } from '@bwalo/core/api/orders';
import type { City } from '@bwalo/core/rules/cities';
import type { Category, OrderStatus } from '@bwalo/core/rules/shop';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { User } from '../players/entities';

const IN_STOCK = { where: 'stock > 0' };

/** Each mix of the shop's two filters has an index that gives its page in order. */
@Entity('products')
@Check('stock >= 0')
@Index(['createdAt', 'id'], IN_STOCK)
@Index(['city', 'createdAt', 'id'], IN_STOCK)
@Index(['category', 'createdAt', 'id'], IN_STOCK)
@Index(['city', 'category', 'createdAt', 'id'], IN_STOCK)
@Index(['sellerId', 'createdAt', 'id'])
export class Product {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') @ForeignKey(() => User) sellerId!: string;
  @Column('text') title!: string;
  @Column('text') description!: string;
  @Column('text') category!: Category;
  @Column('int') priceMwk!: number;
  /** What can still be reserved. */
  @Column('int') stock!: number;
  @Column('text', { array: true }) photos!: string[];
  @Column('double precision') pickupLat!: number;
  @Column('double precision') pickupLng!: number;
  @Column('text') pickupNote!: string;
  @Column('text') city!: City;
  @Column('timestamptz') createdAt!: Date;
}

/** It copies the terms on which it was reserved, and so outlives its listing and any edit to it. */
@Entity('orders')
@Check('qty > 0')
@Check('buyer_id <> seller_id')
@Index(['buyerId', 'createdAt', 'id'])
@Index(['sellerId', 'status', 'createdAt', 'id'])
@Index(['payBy'], { where: "status = 'reserved'" })
export class Order {
  @PrimaryColumn('uuid') id!: string;
  @Column('uuid') productId!: string;
  @Column('uuid') @ForeignKey(() => User) buyerId!: string;
  @Column('uuid') @ForeignKey(() => User) sellerId!: string;
  @Column('text') title!: string;
  @Column('text') category!: Category;
  @Column('int') qty!: number;
  @Column('int') priceMwk!: number;
  @Column('jsonb', { nullable: true }) pickup!: Pickup | null;

  @Column('text') status!: OrderStatus;
  @Column('text', { nullable: true }) cancelledBy!: OrderView['cancelledBy'];
  @Column('text') pickupCode!: string;
  /** When the seller's latest wrong guesses were made. */
  @Column('timestamptz', { array: true }) wrongCodesAt!: Date[];

  @Column('timestamptz') createdAt!: Date;
  @Column('timestamptz') payBy!: Date;
  @Column('timestamptz', { nullable: true }) paidAt!: Date | null;
  @Column('timestamptz', { nullable: true }) readyAt!: Date | null;
  /** When it was collected or cancelled. */
  @Column('timestamptz', { nullable: true }) endedAt!: Date | null;
}
