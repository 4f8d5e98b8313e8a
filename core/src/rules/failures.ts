/** Why a payment failed and what to do next. Only the payer sees these. */
export const FAILURE_ADVICE = {
  declined: 'The prompt was declined. Retry when you are ready to pay.',
  wrong_pin: 'The PIN was wrong. Retry and enter your mobile money PIN.',
  expired: 'The prompt ran out before a PIN was entered. Keep your phone at hand and retry.',
  insufficient_funds: "There isn't enough in the wallet. Top it up, or pay from another one.",
  limit_reached: 'The wallet has reached its limit. Pay from another one, or retry tomorrow.',
  no_wallet: 'That number has no mobile money wallet. Pay from another number.',
  wallet_busy: 'The wallet has another prompt open. Finish that one, then retry.',
  invalid_amount: "The network won't take this amount. Pay from another wallet, or in cash.",
  provider_unavailable: 'Mobile money is down for now. Retry in a few minutes.',
  other: "The payment didn't go through. Retry, or pay from another wallet.",
} as const;

export type FailureReason = keyof typeof FAILURE_ADVICE;
