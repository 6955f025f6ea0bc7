import type { KeyframeAnimation } from '@/ui/KeyframeView';

export const FADE_UP: KeyframeAnimation = {
  keyframes: {
    from: { opacity: 0, transform: [{ translateY: 16 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  durationMilliseconds: 400,
};

export const POP: KeyframeAnimation = {
  keyframes: {
    '0%': { transform: [{ scale: 0 }] },
    '65%': { transform: [{ scale: 1.15 }] },
    '100%': { transform: [{ scale: 1 }] },
  },
  durationMilliseconds: 420,
};

export const FLOAT: KeyframeAnimation = {
  keyframes: {
    '0%': { transform: [{ translateY: 0 }] },
    '50%': { transform: [{ translateY: -8 }] },
    '100%': { transform: [{ translateY: 0 }] },
  },
  durationMilliseconds: 2600,
  easing: 'ease-in-out',
  isRepeating: true,
};

export const COIN_FLIP: KeyframeAnimation = {
  keyframes: {
    '0%': { transform: [{ translateY: 60 }, { scaleX: 0.1 }, { scaleY: 0.3 }] },
    '20%': { transform: [{ translateY: -25 }, { scaleX: 0.8 }, { scaleY: 0.8 }] },
    '40%': { transform: [{ translateY: -55 }, { scaleX: 0.05 }, { scaleY: 1 }] },
    '60%': { transform: [{ translateY: -30 }, { scaleX: 1 }, { scaleY: 1 }] },
    '80%': { transform: [{ translateY: 10 }, { scaleX: 1.12 }, { scaleY: 0.88 }] },
    '100%': { transform: [{ translateY: 0 }, { scaleX: 1 }, { scaleY: 1 }] },
  },
  durationMilliseconds: 850,
  easing: 'linear',
};

export const SPIN_IN: KeyframeAnimation = {
  keyframes: {
    '0%': { transform: [{ scale: 0 }, { rotate: '-300deg' }] },
    '70%': { transform: [{ scale: 1.15 }, { rotate: '14deg' }] },
    '100%': { transform: [{ scale: 1 }, { rotate: '0deg' }] },
  },
  durationMilliseconds: 750,
};

export const SHAKE: KeyframeAnimation = {
  keyframes: {
    '0%': { transform: [{ rotate: '0deg' }] },
    '20%': { transform: [{ rotate: '-8deg' }] },
    '40%': { transform: [{ rotate: '8deg' }] },
    '60%': { transform: [{ rotate: '-8deg' }] },
    '80%': { transform: [{ rotate: '8deg' }] },
    '100%': { transform: [{ rotate: '0deg' }] },
  },
  durationMilliseconds: 560,
};

export const OPEN_LID_STYLE = { transform: [{ translateY: -52 }, { rotate: '-14deg' }] };

export const OPEN_LID: KeyframeAnimation = {
  keyframes: {
    '0%': { transform: [{ translateY: 0 }, { rotate: '0deg' }] },
    '60%': { transform: [{ translateY: -78 }, { rotate: '-22deg' }] },
    '100%': OPEN_LID_STYLE,
  },
  durationMilliseconds: 500,
};

export const STAMP: KeyframeAnimation = {
  keyframes: {
    '0%': { opacity: 0, transform: [{ scale: 3 }, { rotate: '-30deg' }] },
    '70%': { opacity: 1, transform: [{ scale: 0.88 }, { rotate: '0deg' }] },
    '100%': { opacity: 1, transform: [{ scale: 1 }, { rotate: '0deg' }] },
  },
  durationMilliseconds: 340,
  easing: 'ease-in',
};

export const LIFT: KeyframeAnimation = {
  keyframes: {
    '0%': { opacity: 0, transform: [{ translateY: 110 }, { rotate: '0deg' }] },
    '45%': { opacity: 1, transform: [{ translateY: -28 }, { rotate: '-9deg' }] },
    '72%': { opacity: 1, transform: [{ translateY: -14 }, { rotate: '7deg' }] },
    '100%': { opacity: 1, transform: [{ translateY: 0 }, { rotate: '0deg' }] },
  },
  durationMilliseconds: 950,
};

export const GROW_IN_STEPS: KeyframeAnimation = {
  keyframes: {
    '0%': { transform: [{ scale: 0.2 }] },
    '20%': { transform: [{ scale: 0.55 }] },
    '32%': { transform: [{ scale: 0.45 }] },
    '50%': { transform: [{ scale: 0.85 }] },
    '60%': { transform: [{ scale: 0.72 }] },
    '80%': { transform: [{ scale: 1.15 }] },
    '100%': { transform: [{ scale: 1 }] },
  },
  durationMilliseconds: 900,
};

export const COIN_DROP: KeyframeAnimation = {
  keyframes: {
    '0%': { opacity: 0, transform: [{ translateY: -170 }, { rotate: '-140deg' }] },
    '20%': { opacity: 1 },
    '100%': { opacity: 1, transform: [{ translateY: 0 }, { rotate: '0deg' }] },
  },
  durationMilliseconds: 420,
  easing: 'ease-in',
};

export const BOUNCE: KeyframeAnimation = {
  keyframes: {
    '0%': { transform: [{ scaleX: 1 }, { scaleY: 1 }] },
    '30%': { transform: [{ scaleX: 1.12 }, { scaleY: 0.86 }] },
    '65%': { transform: [{ scaleX: 0.95 }, { scaleY: 1.1 }] },
    '100%': { transform: [{ scaleX: 1 }, { scaleY: 1 }] },
  },
  durationMilliseconds: 520,
};
