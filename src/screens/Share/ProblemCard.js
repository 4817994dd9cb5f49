import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { StateView } from '../../components/StateView';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { DocumentIllustration } from './DocumentIllustration';

/** Fills the screen with why its content cannot be translated, followed by `children`. */
export function ProblemCard({ icon, title, message, children }) {
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <StateView
        illustration={<DocumentIllustration icon={icon} />}
        title={title}
        message={message}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
