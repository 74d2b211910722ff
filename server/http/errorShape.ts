import type { ErrorReply } from '../imports/reports';
import type { Question, RefusalDetails } from '../Refusal';
import type { Choice } from '../subject';
import { TEXT, fieldsOf, listOf, oneOf } from './shapes';

export const CHOICE = fieldsOf<Choice>({ value: TEXT, label: TEXT });

export const ERROR = fieldsOf<ErrorReply & Pick<RefusalDetails, 'reason'>>(
  { message: TEXT },
  {
    problems: listOf(TEXT),
    questions: listOf(fieldsOf<Question>({ name: TEXT, text: TEXT, choices: listOf(CHOICE) })),
    reason: oneOf('expired', 'deleted'),
  },
);
