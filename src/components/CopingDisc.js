import { DEFAULT_ICON } from '../data/copingIcons';
import { GUIDE_BY_ID } from '../data/guides';
import IconDisc from './ui/IconDisc';
import { ICONS } from './ui/icons';

/** An imported coping may name an icon that the app lacks. It gets the default one. */
export default function CopingDisc({ coping: { icon, guideType }, size }) {
  return (
    <IconDisc
      icon={ICONS.has(icon) ? icon : DEFAULT_ICON}
      color={GUIDE_BY_ID[guideType].color}
      size={size}
    />
  );
}
