// Imports a list of attendees: choose a file, check its preview, import it.
import BlankSlate from '../../components/BlankSlate.jsx'
import Card from '../../components/Card.jsx'
import Fact from '../../components/Fact.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import { useListFile } from '../../hooks/lists/useListFile.js'
import ImportPreview from './ImportPreview.jsx'

const WORDS = {
  icon: 'file-text',
  change: 'Change file',
  other: 'Choose another file',
  start: 'Import',
  done: 'List imported',
  again: 'Import another list',
}

export default function ImportScreen() {
  const { file, choose } = useListFile()
  if (file) return <ImportPreview key={file.key} file={file} words={WORDS} change={choose} again={choose} />
  return (
    <Page footer={<MainButton label="Choose a file" icon="folder" {...choose} />}>
      <BlankSlate
        icon="upload"
        title="Bring in your attendees"
        text="Export the attendee list from your ticket shop, or take your own spreadsheet, as a workbook (.xlsx) or CSV."
      />
      <Card>
        <Fact icon="columns" variant="body">
          Only a column of names is needed. E-mail, ticket type, price and barcode are found by their headings.
        </Fact>
        <Fact icon="eye" variant="body">
          You see who changes before anything is saved, and your corrections are remembered.
        </Fact>
        <Fact icon="refresh-cw" variant="body">
          Import a newer export at any time. It adds new people, applies refunds and doubles nobody.
        </Fact>
      </Card>
    </Page>
  )
}
