import './flows/everyPhone'
