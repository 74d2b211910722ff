import { t } from '../../utils/i18n/translate';
import { Heading } from '../base/Heading';
import { Icon } from '../base/Icon';
import { Row, Stack } from '../base/layout';
import { Text } from '../base/Text';

export const Notices = ({ notices }: { notices: string[] }) => (
  <Stack $gap="sm">
    <Heading>{t('panel.goodToKnow')}</Heading>
    {notices.map(notice => (
      <Row key={notice} $gap="sm" $top>
        <Icon name="information-outline" />
        <Text variant="caption" color="quiet">
          {notice}
        </Text>
      </Row>
    ))}
  </Stack>
);
