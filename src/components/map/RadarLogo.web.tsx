import { Image } from 'react-native';
import { size } from '../../theme/scales';

/** As an image, which a browser may load from another origin where a fetch would be refused. */
export const RadarLogo = ({ url }: { url: string }) => (
  <Image source={{ uri: url }} style={size.logo} resizeMode="contain" />
);
