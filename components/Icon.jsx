import Feather from '@expo/vector-icons/Feather';

import { colors } from '../constants/theme';

/** A decorative Feather icon. The control or text beside it carries the meaning. */
export default function Icon({ name, size = 20, color = colors.secondaryText }) {
    return <Feather name={name} size={size} color={color} aria-hidden />;
}
