import { Text } from './Text';

/** The quiet lines under a title. */
export const Captions = ({ lines }: { lines: string[] }) =>
  lines.map((line, index) => (
    <Text key={index} variant="caption" color="quiet">
      {line}
    </Text>
  ));
