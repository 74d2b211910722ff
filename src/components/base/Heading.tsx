import { Text } from './Text';

export const Heading = ({ children }: { children: string }) => (
  <Text variant="heading" role="heading" aria-level={2}>
    {children}
  </Text>
);
