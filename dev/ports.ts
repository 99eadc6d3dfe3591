export const DEV_PORTS = { server: 3000, controls: 3001, metro: 8081, preview: 8082 };
