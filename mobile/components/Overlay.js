/** A layer over the whole app, for a sheet or a photo. Mount it to open it. `onClose` answers the back button. */
import { Modal } from 'react-native';

export const OverlayHost = ({ children }) => children;

export const Overlay = ({ label, onClose, children }) => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    aria-label={label}
    onRequestClose={onClose}
  >
    {children}
  </Modal>
);
