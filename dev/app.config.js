// The app's own config, with its "./" paths pointed back at mobile/.
const app = require('../mobile/app.json')

module.exports = JSON.parse(JSON.stringify(app).replaceAll('"./', '"../mobile/'))
