import { CATEGORIES, type Category } from '@bwalo/core/rules/shop';
import { avatarColours } from '@/constants/theme';
import type { IconName } from '@/shared/Icon';

const [peach, rose, lilac, aqua, green, blue] = avatarColours;

export const CATEGORY_LOOKS = {
  racket: { label: 'Rackets', icon: 'racquetball', tint: peach },
  balls: { label: 'Balls', icon: 'tennis-ball', tint: green },
  bag: { label: 'Bags', icon: 'bag-personal', tint: blue },
  clothing: { label: 'Clothing', icon: 'tshirt-crew', tint: rose },
  shoes: { label: 'Shoes', icon: 'shoe-sneaker', tint: lilac },
  other: { label: 'Other', icon: 'package-variant-closed', tint: aqua },
} satisfies Record<Category, { label: string; icon: IconName; tint: object }>;

export const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_LOOKS[value].label,
}));
