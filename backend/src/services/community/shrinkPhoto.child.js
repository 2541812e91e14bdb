// A process that shrinks the one file that it is given, and sends the result to its parent.
import { shrinkPhoto } from './shrinkPhoto.js'

process.send(await shrinkPhoto(process.argv[2]), () => process.disconnect())
