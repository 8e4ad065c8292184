module.exports = {
  dialect: 'sqlite',
  driver: 'expo',
  schema: './src/services/database/schema.ts',
  out: './src/services/database/migrations',
};
