export const LOFT = { ssid: 'Loft', security: 'WPA', password: 'loft-password' };
export const CABIN = { ssid: 'Cabin', security: 'WPA', password: 'cabin-password' };
export const LOBBY = { ssid: 'Lobby', security: 'nopass', password: null };
