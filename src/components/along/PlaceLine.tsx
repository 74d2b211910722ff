import styled, { useTheme } from 'styled-components/native';
import { radius, size, space } from '../../theme/scales';
import { LARGE_TEXT_SCALE } from '../../theme/theme';
import type { PlaceRow } from '../../types/along';
import { t } from '../../utils/i18n/translate';
import { Stack } from '../base/layout';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

const Shape = styled(Touchable)<{ $isSelected: boolean }>`
  flex-direction: row;
  align-items: center;
  gap: ${space.md}px;
  min-height: ${size.row}px;
  padding: ${space.sm}px ${space.lg}px;
  background-color: ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'accentSoft' : 'clear']};
`;

const Milestone = styled.View`
  align-items: center;
  min-width: ${({ theme }) => size.target * Math.min(theme.textScale, LARGE_TEXT_SCALE)}px;
  padding: ${space.hair}px ${space.xs}px;
  border-radius: ${radius.sm}px;
  background-color: ${({ theme }) => theme.colors.sunken};
`;

interface Props {
  row: PlaceRow;
  isSelected: boolean;
  isCheapest: boolean;
  onPress(): void;
}

export function PlaceLine({ row, isSelected, isCheapest, onPress }: Props) {
  const isLarge = useTheme().textScale > LARGE_TEXT_SCALE;
  const price = !!row.price && (
    <Text variant="label" color={isCheapest ? 'good' : 'text'}>
      {row.price}
    </Text>
  );
  return (
    <Shape aria-label={row.label} aria-expanded={isSelected} $isSelected={isSelected} onPress={onPress}>
      <Milestone>
        <Text variant="chip">{row.km}</Text>
        <Text variant="axis" color="quiet">
          {t('along.kmUnit')}
        </Text>
      </Milestone>
      <Stack $fill>
        <Text variant="body" numberOfLines={2}>
          {row.title}
        </Text>
        <Text variant="caption" color="quiet" numberOfLines={2}>
          {row.details}
        </Text>
        {isLarge && price}
      </Stack>
      {!isLarge && price}
    </Shape>
  );
}
