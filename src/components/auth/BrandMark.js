import { Image } from 'expo-image';
import markImage from '../../../assets/mark.png';

export const BrandMark = ({ size }) => (
  <Image source={markImage} accessibilityLabel="" aria-hidden style={{ width: size, height: size }} />
);
