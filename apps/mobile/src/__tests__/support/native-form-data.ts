import NativeFormData from 'react-native/Libraries/Network/FormData'

// Node's cannot take a file by its address. Import this first: axios notes the class as it loads.
globalThis.FormData = NativeFormData
