// The dashboard's ways to get lists in and out, and to the event's settings.
import Card from '../../components/Card.jsx'
import MenuRow from '../../components/MenuRow.jsx'
import Section from '../../components/Section.jsx'
import { useEvent } from '../../context/EventContext.jsx'
import { useListExport } from '../../hooks/lists/useListExport.js'
import { useOpener } from '../../hooks/useOpener.js'

export default function ManageMenu() {
  const { format, ended, may } = useEvent()
  const exportList = useListExport()
  const open = useOpener()
  return (
    <Section title="Manage">
      <Card>
        {!ended && (
          <MenuRow
            icon="upload"
            label="Import a list"
            detail="A workbook or CSV file from any ticket shop"
            onPress={open('Import')}
          />
        )}
        {!ended && (
          <MenuRow icon="user-plus" label="Add guests" detail="Type or paste their names" onPress={open('AddGuests')} />
        )}
        {!ended && may('connectShop') && (
          <MenuRow
            icon="shopping-bag"
            label="Connect a shop"
            detail="Sales arrive as they happen"
            onPress={open('Shop')}
          />
        )}
        {!ended && (
          <MenuRow
            icon="mail"
            label="Mails"
            detail={`Everyone’s ${format.words.link}, reminders and follow-ups`}
            onPress={open('Mailings')}
          />
        )}
        <MenuRow
          icon="download"
          label="Export the list"
          detail="A workbook or CSV, with check-ins and links"
          {...exportList}
        />
        {may('editEvent') && (
          <MenuRow
            icon="edit-2"
            label="Edit event"
            detail={ended ? 'Reopen or delete it' : 'Details and ticket types; end or delete it'}
            onPress={open('EditEvent')}
          />
        )}
      </Card>
    </Section>
  )
}
