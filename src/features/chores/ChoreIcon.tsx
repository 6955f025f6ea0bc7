import type { LucideIcon } from 'lucide-react-native';
import Backpack from 'lucide-react-native/icons/backpack';
import Bath from 'lucide-react-native/icons/bath';
import Bed from 'lucide-react-native/icons/bed';
import Blocks from 'lucide-react-native/icons/blocks';
import BookOpen from 'lucide-react-native/icons/book-open';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import Car from 'lucide-react-native/icons/car';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Music from 'lucide-react-native/icons/music';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pencil from 'lucide-react-native/icons/pencil';
import Recycle from 'lucide-react-native/icons/recycle';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sprout from 'lucide-react-native/icons/sprout';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import Utensils from 'lucide-react-native/icons/utensils';

import type { Schemas } from '@/api/types';
import { IconTiles } from '@/ui/EmptyState';
import { IconCircle } from '@/ui/Icon';
import type { Tint } from '@/ui/tints';
import { useIsLayoutCompact } from '@/ui/useIsLayoutCompact';

export type ChoreIconName = Schemas['ChoreIcon'];

export const CHORE_ICONS: Record<ChoreIconName, { icon: LucideIcon; tint: Tint }> = {
  star: { icon: Star, tint: 'yellow' },
  bed: { icon: Bed, tint: 'blue' },
  dishes: { icon: Utensils, tint: 'orange' },
  pet: { icon: PawPrint, tint: 'yellow' },
  book: { icon: BookOpen, tint: 'purple' },
  homework: { icon: Pencil, tint: 'orange' },
  laundry: { icon: Shirt, tint: 'purple' },
  bin: { icon: Trash, tint: 'blue' },
  recycling: { icon: Recycle, tint: 'green' },
  plant: { icon: Sprout, tint: 'green' },
  cleaning: { icon: BrushCleaning, tint: 'blue' },
  toys: { icon: Blocks, tint: 'purple' },
  cooking: { icon: CookingPot, tint: 'orange' },
  bath: { icon: Bath, tint: 'blue' },
  bag: { icon: Backpack, tint: 'yellow' },
  music: { icon: Music, tint: 'purple' },
  car: { icon: Car, tint: 'blue' },
  shopping: { icon: ShoppingBasket, tint: 'green' },
};

export const CHORE_ICON_NAMES = Object.keys(CHORE_ICONS) as ChoreIconName[];

export function ChoreIcon({ name, size }: { name: ChoreIconName; size?: number }) {
  return <IconCircle {...CHORE_ICONS[name]} size={size} />;
}

/** Renders nothing in a compact layout, where the row's title needs the width. */
export function ChoreRowIcon({ name }: { name: ChoreIconName }) {
  return useIsLayoutCompact() ? null : <ChoreIcon name={name} />;
}

export function ChoresIllustration() {
  return <IconTiles icons={[Bed, Utensils, Sprout]} />;
}
