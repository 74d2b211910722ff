import styled from 'styled-components/native';
import { space } from '../../theme/scales';
import { Choice } from '../base/Choice';
import { Row } from '../base/layout';
import { Text } from '../base/Text';

const Segment = styled(Choice)`
  flex-grow: 1;
  padding: ${space.xs}px ${space.md}px;
`;

interface Props<Value> {
  kind: 'tab' | 'radio';
  label: string;
  choices: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Segments<Value extends string>({ kind, label, choices, value, onChange }: Props<Value>) {
  return (
    <Row $gap="sm" $wrap role={kind === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label}>
      {choices.map(choice => {
        const isChosen = choice.value === value;
        const state = kind === 'tab' ? { 'aria-selected': isChosen } : { 'aria-checked': isChosen };
        return (
          <Segment
            key={choice.value}
            role={kind}
            $isChosen={isChosen}
            onPress={() => onChange(choice.value)}
            {...state}
          >
            <Text variant="label" color={isChosen ? 'accent' : 'text'} align="center">
              {choice.label}
            </Text>
          </Segment>
        );
      })}
    </Row>
  );
}
