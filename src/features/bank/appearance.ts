import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Banknote from 'lucide-react-native/icons/banknote';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Gamepad from 'lucide-react-native/icons/gamepad-2';
import Gift from 'lucide-react-native/icons/gift';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plane from 'lucide-react-native/icons/plane';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import ToyBrick from 'lucide-react-native/icons/toy-brick';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wallet from 'lucide-react-native/icons/wallet';
import Wrench from 'lucide-react-native/icons/wrench';

import type { Tint } from '@/ui/tints';

import type { Account, Goal, Transaction } from './queries';

type Appearances<Key extends string> = Record<Key, { icon: LucideIcon; tint: Tint }>;

export const ACCOUNTS: Account[] = ['everyday', 'savings'];

export const ACCOUNT_APPEARANCES: Appearances<Account> = {
  everyday: { icon: Wallet, tint: 'orange' },
  savings: { icon: Sprout, tint: 'green' },
};

export const TRANSACTION_APPEARANCES: Appearances<Transaction['type']> = {
  payday: { icon: Banknote, tint: 'yellow' },
  autosave: { icon: Sprout, tint: 'green' },
  allowance: { icon: CalendarCheck, tint: 'yellow' },
  interest: { icon: TrendingUp, tint: 'green' },
  gift: { icon: Gift, tint: 'green' },
  invoice: { icon: Store, tint: 'orange' },
  transfer: { icon: ArrowLeftRight, tint: 'blue' },
  spend: { icon: ShoppingBag, tint: 'purple' },
  adjustment: { icon: SlidersHorizontal, tint: 'blue' },
};

export const GOAL_APPEARANCES: Appearances<Goal['icon']> = {
  star: { icon: Star, tint: 'yellow' },
  bike: { icon: Bike, tint: 'blue' },
  game: { icon: Gamepad, tint: 'purple' },
  toy: { icon: ToyBrick, tint: 'orange' },
  book: { icon: BookOpen, tint: 'green' },
  music: { icon: Music, tint: 'yellow' },
  clothes: { icon: Shirt, tint: 'blue' },
  art: { icon: Palette, tint: 'purple' },
  pet: { icon: PawPrint, tint: 'orange' },
  trip: { icon: Plane, tint: 'green' },
  gift: { icon: Gift, tint: 'yellow' },
  tools: { icon: Wrench, tint: 'blue' },
};
