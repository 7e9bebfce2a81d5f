import { Dialog } from './Dialog';
import { Menu } from './Menu';
import { useOverlayStore } from './overlayStore';
import { Toast } from './Toast';

function finishMenu(item) {
  useOverlayStore.setState({ menu: null });
  item?.onPress();
}

function finishDialog(value) {
  useOverlayStore.getState().dialog.resolve(value);
  useOverlayStore.setState({ dialog: null });
}

function hideToast() {
  useOverlayStore.setState({ toast: null });
}

export function OverlayHost() {
  const { menu, dialog, toast } = useOverlayStore();
  return (
    <>
      {toast && <Toast toast={toast} onHide={hideToast} />}
      {menu && <Menu {...menu} onFinish={finishMenu} />}
      {dialog && <Dialog {...dialog} onFinish={finishDialog} />}
    </>
  );
}
