import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';
import type { Rarity } from '@/api/generated/client';
import { FLIP_DELAY_MS } from '@/constants/cards';

/** When the haptic pulses play before an SR card flips, measured from the card's mount. */
const SR_PULSE_TIMES_MS = [300, 750, 1050, 1270, 1430];

/** Returns true once the card is face up, and plays the haptics of its rarity. */
export function useCardFlip(rarity: Rarity): boolean {
  const [isFaceUp, setIsFaceUp] = useState(false);

  useEffect(() => {
    function flipCard(): void {
      setIsFaceUp(true);
      if (rarity === 'SR') void notificationAsync(NotificationFeedbackType.Success);
      else void impactAsync(ImpactFeedbackStyle.Light);
    }

    const pulseTimesMs = rarity === 'SR' ? SR_PULSE_TIMES_MS : [];
    const timers = [
      ...pulseTimesMs.map((timeMs) => setTimeout(() => void impactAsync(ImpactFeedbackStyle.Heavy), timeMs)),
      setTimeout(flipCard, FLIP_DELAY_MS[rarity]),
    ];
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [rarity]);

  return isFaceUp;
}
