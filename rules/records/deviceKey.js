/** The header that carries a random key that a device keeps, by which the server knows it again. */
export const DEVICE_KEY_HEADER = 'x-device-key';
