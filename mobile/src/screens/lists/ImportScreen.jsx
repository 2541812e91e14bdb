// Imports a CSV list of attendees: choose a file, check its preview, import it.
import BlankSlate from '../../components/BlankSlate.jsx'
import Card from '../../components/Card.jsx'
import Fact from '../../components/Fact.jsx'
import MainButton from '../../components/MainButton.jsx'
import Page from '../../components/Page.jsx'
import { useListFile } from '../../hooks/lists/useListImport.js'
import ImportPreview from './ImportPreview.jsx'

export default function ImportScreen() {
  const { file, choose } = useListFile()
  if (file) return <ImportPreview key={file.key} file={file} choose={choose} />
  return (
    <Page footer={<MainButton label="Choose a file" icon="folder" {...choose} />}>
      <BlankSlate
        icon="upload"
        title="Bring in your attendees"
        text="Export the attendee list from your ticket shop, or save a spreadsheet as CSV UTF-8."
      />
      <Card>
        <Fact icon="columns" variant="body">
          Only a column of names is needed. E-mail, ticket type, price and barcode are found by their headings.
        </Fact>
        <Fact icon="eye" variant="body">
          You see a preview before anything is saved.
        </Fact>
        <Fact icon="refresh-cw" variant="body">
          Import a newer export at any time. It adds new people, applies refunds and doubles nobody.
        </Fact>
      </Card>
    </Page>
  )
}
