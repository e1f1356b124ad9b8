const { Portal, PortalProvider } = require("@gorhom/portal");
const libraryMock = require("@gorhom/bottom-sheet/mock");
const { View } = require("react-native");

// The library's mock renders a sheet in place. The real one renders it above the screens.
class BottomSheetModal extends libraryMock.BottomSheetModal {
  render() {
    return (
      <Portal>
        <View>{super.render()}</View>
      </Portal>
    );
  }
}

module.exports = {
  __esModule: true,
  ...libraryMock,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
