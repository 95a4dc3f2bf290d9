import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

/** Each severity has its own shape, so that colour is never the only signal. */
export const SEVERITY_ICONS = { danger: OctagonAlert, caution: TriangleAlert };
