export const SETTINGS_STORAGE_KEY = 'simulation.settings';
export const ACTIVITY_STORAGE_KEY = 'simulation.activity';
export const TOKEN_STORAGE_KEY = 'simulation.token';
