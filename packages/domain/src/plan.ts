export const PLANS = ['free', 'premium'] as const;
export type Plan = (typeof PLANS)[number];

export function getPlan(premiumUntil: string | null, currentTime: Date): Plan {
  return premiumUntil !== null && new Date(premiumUntil) > currentTime ? 'premium' : 'free';
}
