// What the import says about single lines of a file.
import { counted } from '@organizer/shared/text.js'
import Lines from './Lines.jsx'

const describe = ({ line, message, text }) => ({ label: `Line ${line}`, details: [message ?? text] })

export default function LineNotes({ title, lines, children }) {
  return (
    <Lines title={title} note={counted(lines.length, 'line')} items={lines} describe={describe}>
      {children}
    </Lines>
  )
}
