import { Button } from '../base/Button';
import { Icon, type IconName } from '../base/Icon';
import { Row, Stack } from '../base/layout';
import { Text } from '../base/Text';

export interface WayOn {
  label: string;
  onPress(): void;
}

interface Props {
  icon: IconName;
  message: string;
  /** The most useful first. */
  waysOn: WayOn[];
}

export const Failure = ({ icon, message, waysOn }: Props) => (
  <Stack $gap="sm" $padX="lg">
    <Row $gap="md" $padY="sm" role="alert">
      <Icon name={icon} color="danger" scale="lg" />
      <Text variant="heading">{message}</Text>
    </Row>
    {waysOn.map(({ label, onPress }, index) => (
      <Button key={label} label={label} look={index ? 'secondary' : 'primary'} onPress={onPress} />
    ))}
  </Stack>
);
