import { StyleSheet } from 'react-native';

import { radii, shadows } from '../../constants/theme';
import { PhotoPreview } from '../photos/PhotoPreview';

export function MealPhoto({ photoId, onRemove }) {
  return <PhotoPreview photoId={photoId} style={styles.photo} onRemove={onRemove} />;
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 3 / 2, borderRadius: radii.card, boxShadow: shadows.card },
});
