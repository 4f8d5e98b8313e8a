import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { User } from '../players/entities';

@Entity('one_time_codes')
@Index(['phone', 'createdAt'])
export class OneTimeCode {
  @PrimaryColumn('uuid') id!: string;
  @Column('text') phone!: string;
  /** The player who is verifying a wallet with it; null for a sign-in code. */
  @Column('uuid', { nullable: true }) walletOwnerId!: string | null;
  @Column('text') codeHash!: string;
  @Column('int') triesLeft!: number;
  @Index() @Column('timestamptz') createdAt!: Date;
}

/** One signed-in phone. */
@Entity('sign_ins')
export class SignIn {
  @PrimaryColumn('uuid') id!: string;
  @Index() @Column('uuid') @ForeignKey(() => User) userId!: string;
  @Column('text', { unique: true }) tokenHash!: string;
  /** Still accepted until the current token is used, in case the last answer was lost. */
  @Column('text', { nullable: true, unique: true }) previousHash!: string | null;
  @Index() @Column('timestamptz') expiresAt!: Date;
}
