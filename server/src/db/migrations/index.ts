import { Foundations1799000000000 } from './1799000000000-Foundations';
import { CoreJob1799360214096 } from './1799360214096-CoreJob';
import { Bookings1799361833350 } from './1799361833350-Bookings';
import { Chat1799361848613 } from './1799361848613-Chat';
import { Photos1799361850665 } from './1799361850665-Photos';
import { Ratings1799361873858 } from './1799361873858-Ratings';
import { Find1799361964466 } from './1799361964466-Find';
import { Posts1799362015272 } from './1799362015272-Posts';
import { Shop1799362038149 } from './1799362038149-Shop';
import { Tournaments1799362103887 } from './1799362103887-Tournaments';
import { RankingTrigger1799400000000 } from './1799400000000-RankingTrigger';

/** A released migration never changes: add another. */
export const migrations = [
  Foundations1799000000000,
  CoreJob1799360214096,
  Bookings1799361833350,
  Chat1799361848613,
  Photos1799361850665,
  Ratings1799361873858,
  Find1799361964466,
  Posts1799362015272,
  Shop1799362038149,
  Tournaments1799362103887,
  RankingTrigger1799400000000,
];
