import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Car from 'lucide-react-native/icons/car';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Laptop from 'lucide-react-native/icons/laptop';
import Music from 'lucide-react-native/icons/music';
import Palette from 'lucide-react-native/icons/palette';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Scissors from 'lucide-react-native/icons/scissors';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';

import type { Schemas } from '@/api/types';

export type CardDesign = Pick<
  Schemas['BusinessCardRequest'],
  'name' | 'tagline' | 'color' | 'icon'
>;

export const BLANK_DESIGN: CardDesign = { name: '', tagline: '', color: 'ocean', icon: 'star' };

export const CARD_ICONS: Record<CardDesign['icon'], LucideIcon> = {
  star: Star,
  car: Car,
  pet: PawPrint,
  plant: Sprout,
  cake: CakeSlice,
  drink: CupSoda,
  art: Palette,
  craft: Scissors,
  book: BookOpen,
  computer: Laptop,
  bike: Bike,
  music: Music,
};
