// The router's default context is relative to the project root, and dev/ is a second root.
export default require.context('./app', true, /\.jsx$/);
