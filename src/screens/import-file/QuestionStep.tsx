import type { ReactNode } from 'react';
import type { ReadAnswers } from '../../import/csvMapping';
import { describeQuestion } from '../../import/describeReadResult';
import { useFormatter } from '../../state/FormatterProvider';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';
import { RowGroup } from '../../ui/RowGroup';
import { ScrollContent } from '../../ui/ScrollContent';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useIsHeightCompact } from '../../ui/useIsHeightCompact';
import { getAnswerOptions, type RowQuestion } from './answerOptions';
import { StepHeader } from './StepHeader';
import { StepPrompt } from './StepPrompt';

const MESSAGES_BY_KIND: Record<RowQuestion['kind'], string> = {
  dateOrder: 'The dates in this file can be read more than one way.',
  decimalMark: 'The amounts in this file can be read two ways.',
  sign: 'The file doesn’t say which way the money went.',
};

/** More rows would push the answers off a compact screen. */
const COMPACT_SAMPLE_ROW_COUNT = 2;

interface QuestionStepProps {
  fileName: string;
  question: RowQuestion;
  onAnswer: (answers: ReadAnswers) => void;
  onBack: () => void;
}

export function QuestionStep({ fileName, question, onAnswer, onBack }: QuestionStepProps): ReactNode {
  const options = getAnswerOptions(question, useFormatter());
  const isHeightCompact = useIsHeightCompact();
  const sampleRows = isHeightCompact ? question.sampleRows.slice(0, COMPACT_SAMPLE_ROW_COUNT) : question.sampleRows;
  return (
    <>
      <StepHeader onBack={onBack} />
      <ScrollContent>
        <StepPrompt title={describeQuestion(question)} message={MESSAGES_BY_KIND[question.kind]} />
        <Section title={`From ${fileName}`}>
          <RowGroup>
            {sampleRows.map((row, index) => (
              <ListRow
                key={index}
                title={row.payeeName || 'No description'}
                titleLineCount={1}
                subtitle={row.dateText}
                trailing={
                  <Text variant="bodyStrong" isTabular>
                    {row.amountText}
                  </Text>
                }
              />
            ))}
          </RowGroup>
        </Section>
        <Section title="Choose one">
          <RowGroup inset="tile">
            {options.map(({ title, subtitle, icon, answers }) => (
              <ListRow
                key={subtitle}
                title={title}
                subtitle={subtitle}
                accessibilityLabel={`${title}, ${subtitle}`}
                leading={<IconTile icon={icon} tone="accent" />}
                hasChevron
                onPress={() => onAnswer(answers)}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollContent>
    </>
  );
}
