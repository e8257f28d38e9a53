import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { Chip, Chips } from '@/components/common/Chip';
import { Typography } from '@/components/common/Typography';
import type { Question } from '@/domain/decide';

interface Props {
  question: Question;
  answer: boolean | undefined;
  onAnswer(answer: boolean): void;
}

export function QuestionCard({ question, answer, onAnswer }: Props) {
  const text = t(`decide.questions.${question}`);
  return (
    <Card>
      <Typography kind="label">{text}</Typography>
      <Chips role="radiogroup" aria-label={text}>
        {(['yes', 'no'] as const).map((word) => (
          <Chip
            key={word}
            role="radio"
            testID={`decide-${question}-${word}`}
            label={t(`decide.${word}`)}
            selected={answer === (word === 'yes')}
            onPress={() => onAnswer(word === 'yes')}
            style={styles.answer}
          />
        ))}
      </Chips>
    </Card>
  );
}

const styles = StyleSheet.create({ answer: { flex: 1 } });
