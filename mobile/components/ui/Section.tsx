import { isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import type { Action } from './Button';
import { Column } from './Column';
import { Inline } from './Inline';
import { Text } from './Text';
import { TextLink } from './TextLink';

export interface HeadingProps {
  title: string;
  /** On the right: a link such as "View all", or any element. */
  action?: Action | ReactElement;
}

function isLink(action: HeadingProps['action']): action is Action {
  return action !== undefined && !isValidElement(action);
}

/** The title line of a section or a card. */
export function Heading({ title, action }: HeadingProps): ReactNode {
  return (
    <Inline spread wrap={!isLink(action)}>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {isLink(action) ? <TextLink {...action} aria-label={`${action.label}: ${title}`} style={styles.link} /> : action}
    </Inline>
  );
}

/** A titled part of a screen. */
export function Section({ children, ...heading }: HeadingProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <Heading {...heading} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.xs },
  // The link keeps its touch height without making the line taller.
  link: { marginVertical: -space.md },
});
