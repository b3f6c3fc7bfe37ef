import './flows/everyPhone'
import './flows/backButton'
