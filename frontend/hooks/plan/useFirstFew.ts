import { useState } from 'react';

const MORE_AT_A_TIME = 30;

interface FirstFew<Item> {
  shown: Item[];
  hiddenCount: number;
  showMore: () => void;
}

export function useFirstFew<Item>(items: readonly Item[], atFirst: number): FirstFew<Item> {
  const [count, setCount] = useState(atFirst);
  return {
    shown: items.slice(0, count),
    hiddenCount: Math.max(0, items.length - count),
    showMore: () => setCount(count + MORE_AT_A_TIME),
  };
}
