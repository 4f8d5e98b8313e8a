import { totalMwk } from './kwacha';

export const SHARE_KINDS = ['share', 'refund'] as const;
export const SHARE_STATUSES = ['pending', 'requested', 'paid', 'failed', 'waived'] as const;
/** `own` is the payee's part of their own bill; `void` is a debt that a change took away. */
export const SETTLEMENTS = ['wallet', 'cash', 'own', 'waiver', 'void'] as const;

export type ShareKind = (typeof SHARE_KINDS)[number];
export type ShareStatus = (typeof SHARE_STATUSES)[number];
export type Settlement = (typeof SETTLEMENTS)[number];

/** Above this, only the signed-in payer can start a payment. */
export const MAX_PROMPTED_MWK = 100_000;

interface ShareState {
  kind: ShareKind;
  amountMwk: number;
  status: ShareStatus;
  settledBy: Settlement | null;
}

export const isUnpaid = ({ status }: { status: ShareStatus }): boolean =>
  status !== 'paid' && status !== 'waived';

/** What one debtor has handed over, less what has been refunded to them. */
export function paidSoFarMwk(shares: readonly ShareState[]): number {
  const paid = (kind: ShareKind) =>
    totalMwk(shares.filter((share) => share.kind === kind && share.status === 'paid'));
  return paid('share') - paid('refund');
}

interface SharePlan<S> {
  /** What is left to settle once the plan is carried out. */
  outstanding: { kind: ShareKind; amountMwk: number };
  add?: { kind: ShareKind; amountMwk: number };
  reprice?: { share: S; amountMwk: number };
  drop: S[];
  /** A PIN prompt is open for an amount that is no longer the one due. */
  disturbsPrompt: boolean;
}

/** Works out how one debtor's shares must change for them to bear `priceMwk` in all. */
export function planShares<S extends ShareState>(
  shares: readonly S[],
  priceMwk: number,
): SharePlan<S> {
  const balanceMwk = priceMwk - paidSoFarMwk(shares);
  const kind = balanceMwk < 0 ? 'refund' : 'share';
  const waived = shares.filter((share) => share.kind === kind && share.settledBy === 'waiver');
  const unpaid = shares.filter(isUnpaid);

  // A waived share follows the price and stays waived. A waived refund gives up only its amount.
  const waiver = kind === 'share' ? waived.at(-1) : undefined;
  const givenUpMwk = totalMwk(waived.filter((share) => share !== waiver));
  let remainingMwk = Math.max(0, Math.abs(balanceMwk) - givenUpMwk);

  const sameWay = unpaid.filter((share) => share.kind === kind);
  const alreadyRight = totalMwk(sameWay) + (waiver?.amountMwk ?? 0) === remainingMwk;
  const kept = sameWay.filter((share) => {
    const stays = alreadyRight || (share.status === 'requested' && share.amountMwk <= remainingMwk);
    if (stays) remainingMwk -= share.amountMwk;
    return stays;
  });

  const carrier =
    remainingMwk > 0
      ? (waiver ?? sameWay.find((share) => share.status !== 'requested'))
      : undefined;
  const add =
    remainingMwk > 0 && !carrier ? ({ kind, amountMwk: remainingMwk } as const) : undefined;
  const drop = unpaid.filter((share) => share !== carrier && !kept.includes(share));
  return {
    outstanding: { kind, amountMwk: totalMwk(kept) + (waiver ? 0 : remainingMwk) },
    add,
    reprice:
      carrier && carrier.amountMwk !== remainingMwk
        ? { share: carrier, amountMwk: remainingMwk }
        : undefined,
    drop,
    disturbsPrompt: (add ? unpaid : drop).some((share) => share.status === 'requested'),
  };
}
