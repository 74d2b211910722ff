import { t } from '../../utils/i18n/translate';
import { MAX_PASTE_LENGTH } from '../../utils/text/fold';
import { Icon } from '../base/Icon';
import { IconButton } from '../base/IconButton';
import { Stack } from '../base/layout';
import { InputBox, type InputBoxProps } from './InputBox';

interface Props extends InputBoxProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export const SearchField = ({ label, ...props }: Props) => (
  <Stack $padX="lg" $padY="sm">
    <InputBox
      aria-label={label}
      autoCapitalize="none"
      enterKeyHint="search"
      maxLength={MAX_PASTE_LENGTH}
      leading={<Icon name="magnify" />}
      trailing={
        props.value ? (
          <IconButton
            icon="close-circle"
            color="quiet"
            label={t('action.clear')}
            onPress={() => props.onChangeText('')}
          />
        ) : undefined
      }
      {...props}
    />
  </Stack>
);
