import { fieldLimits } from '@/api/fieldLimits';
import { translateMessage } from '@/i18n/translate';

import type { CardDesign } from './cardDesign';

const IDEA_COUNT = 6;

/** Ordered by descending `minimumAge`. */
const IDEAS = [
  { key: 'technology', minimumAge: 12, icon: 'computer', color: 'midnight' },
  { key: 'reading', minimumAge: 12, icon: 'book', color: 'plum' },
  { key: 'garden', minimumAge: 12, icon: 'plant', color: 'forest' },
  { key: 'pets', minimumAge: 10, icon: 'pet', color: 'brick' },
  { key: 'baking', minimumAge: 10, icon: 'cake', color: 'rose' },
  { key: 'cars', minimumAge: 9, icon: 'car', color: 'ocean' },
  { key: 'bikes', minimumAge: 8, icon: 'bike', color: 'midnight' },
  { key: 'lemonade', minimumAge: 0, icon: 'drink', color: 'sunshine' },
  { key: 'greetings', minimumAge: 0, icon: 'art', color: 'plum' },
  { key: 'bracelets', minimumAge: 0, icon: 'craft', color: 'rose' },
  { key: 'plants', minimumAge: 0, icon: 'plant', color: 'mint' },
] as const;

export interface BusinessIdea {
  title: string;
  design: CardDesign;
}

/** Returns the most advanced ideas that suit `age`, each with a card design for `childName`. */
export function listBusinessIdeas(age: number, childName: string): BusinessIdea[] {
  return IDEAS.filter(({ minimumAge }) => minimumAge <= age)
    .slice(0, IDEA_COUNT)
    .map(({ key, icon, color }) => {
      const title = translateMessage(`business.idea.${key}.title`);
      const [firstName = childName] = childName.split(' ');
      const name = translateMessage(`business.idea.${key}.name`, { name: firstName });
      const isTooLong = name.length > fieldLimits.BusinessCardRequest.name.maxLength;
      const tagline = translateMessage(`business.idea.${key}.tagline`);
      return { title, design: { name: isTooLong ? title : name, tagline, icon, color } };
    });
}
