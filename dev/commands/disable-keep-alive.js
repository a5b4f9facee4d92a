// Preloaded into the Firebase CLI. It tells the functions process which function to run over IPC,
// and then sends the request. On a kept-alive connection the request can arrive first, and the
// previous function runs instead.
const http = require('node:http');

http.globalAgent = new http.Agent({ keepAlive: false });
