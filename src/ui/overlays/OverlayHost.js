import { Dialog } from './Dialog';
import { Menu } from './Menu';
import { useOverlayStore } from './overlayStore';
import { Toast } from './Toast';

/** A request that arrived while the modal was closing stays, and the new `modalKey` opens it. */
function removeModal(kind, request) {
  useOverlayStore.setState((state) => ({
    [kind]: state[kind] === request ? null : state[kind],
    modalKey: state.modalKey + 1,
  }));
}

function hideToast() {
  useOverlayStore.setState({ toast: null });
}

/** iOS presents one modal at a time, so a dialog waits for an open menu. */
function ActiveModal({ menu, dialog }) {
  function finishMenu(item) {
    removeModal('menu', menu);
    item?.onPress();
  }

  function finishDialog(value) {
    removeModal('dialog', dialog);
    dialog.resolve(value);
  }

  if (menu) return <Menu {...menu} onFinish={finishMenu} />;
  return dialog && <Dialog {...dialog} onFinish={finishDialog} />;
}

export function OverlayHost() {
  const { menu, dialog, toast, modalKey } = useOverlayStore();
  return (
    <>
      {toast && <Toast toast={toast} onHide={hideToast} />}
      <ActiveModal key={modalKey} menu={menu} dialog={dialog} />
    </>
  );
}
