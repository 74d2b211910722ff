import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Row } from './layout';
import { Text } from './Text';

export const Progress = ({ label }: { label: string }) => (
  <Row $gap="md" role="status">
    <ActivityIndicator color={useTheme().colors.accent} aria-label={label} />
    <Text color="quiet">{label}</Text>
  </Row>
);
