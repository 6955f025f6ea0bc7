import { BearAvatar } from './illustrations/avatars/BearAvatar';
import { CatAvatar } from './illustrations/avatars/CatAvatar';
import { FoxAvatar } from './illustrations/avatars/FoxAvatar';
import { FrogAvatar } from './illustrations/avatars/FrogAvatar';
import { OwlAvatar } from './illustrations/avatars/OwlAvatar';
import { PandaAvatar } from './illustrations/avatars/PandaAvatar';
import { PenguinAvatar } from './illustrations/avatars/PenguinAvatar';
import { RabbitAvatar } from './illustrations/avatars/RabbitAvatar';

const AVATARS = {
  fox: FoxAvatar,
  frog: FrogAvatar,
  owl: OwlAvatar,
  rabbit: RabbitAvatar,
  bear: BearAvatar,
  cat: CatAvatar,
  panda: PandaAvatar,
  penguin: PenguinAvatar,
};

export type AvatarName = keyof typeof AVATARS;
export const AVATAR_NAMES = Object.keys(AVATARS) as AvatarName[];

export function Avatar({ name, size = 44 }: { name: AvatarName; size?: number }) {
  const Illustration = AVATARS[name];
  return <Illustration size={size} />;
}
