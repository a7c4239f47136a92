import type { ReactElement } from 'react';
import { Avatar } from './Avatar';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { useIsCompactLayout } from './useIsCompactLayout';

interface StudentHeadingProps {
  student: { id: string; name: string };
  subtitle: string;
}

const MAX_LARGE_NAME_LENGTH = 16;

export function StudentHeading({ student, subtitle }: StudentHeadingProps): ReactElement {
  const isCompact = useIsCompactLayout();
  return (
    <Row gap="md">
      {!isCompact && <Avatar student={student} size={60} />}
      <Column shouldFill>
        <Text
          role="heading"
          variant={student.name.length > MAX_LARGE_NAME_LENGTH ? 'title' : 'nameTitle'}
          maxFontSizeMultiplier={1.5}
        >
          {student.name}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      </Column>
    </Row>
  );
}
