// The dashboard's sales: totals, each ticket type, and the line by hour.
import { memo } from 'react'
import { View } from 'react-native'
import { formatMoney } from '@organizer/shared/money.js'
import Bar from '../../components/Bar.jsx'
import Card from '../../components/Card.jsx'
import Copy from '../../components/Copy.jsx'
import FigureTile from '../../components/FigureTile.jsx'
import Row from '../../components/Row.jsx'
import SalesChart from './SalesChart.jsx'
import Section from '../../components/Section.jsx'
import { COLOR, SPACE } from '../../constants/tokens.js'
import { useEvent } from '../../context/EventContext.jsx'

function RevenueTile({ label, currency, minor }) {
  return <FigureTile label={label} value={minor} format={(amount) => formatMoney(amount, currency)} tone="pink" />
}

function TypeSales({ name, sold, capacity, currency, revenueMinor }) {
  const over = sold > capacity ? ` · ${sold - capacity} over capacity` : ''
  return (
    <View style={{ gap: SPACE.xs }}>
      <Bar label={name} part={sold} whole={capacity} color={sold >= capacity ? COLOR.pink : COLOR.indigo} />
      <Copy variant="small" quiet>
        {formatMoney(revenueMinor, currency) + over}
      </Copy>
    </View>
  )
}

// A scan leaves `sales` as it is, and so draws none of this again.
export default memo(function SalesFigures({ sales }) {
  const { event } = useEvent()
  return (
    <Section title="Sales">
      <Row wrap>
        <FigureTile label="Tickets sold" value={sales.sold} tone="indigo" />
        <RevenueTile label="Revenue" {...sales.revenue} />
        {sales.otherRevenue.map((revenue) => (
          <RevenueTile key={revenue.currency} label={`Revenue in ${revenue.currency}`} {...revenue} />
        ))}
      </Row>
      <Card title="Sold by ticket type">
        {event.ticketTypes.map(({ id, name }) => {
          const figures = sales.byType.find((type) => type.ticketTypeId === id)
          return figures && <TypeSales key={id} name={name} {...figures} />
        })}
      </Card>
      <Card title="Sales over time">
        {sales.byHour.length > 0 ? (
          <SalesChart byHour={sales.byHour} />
        ) : (
          <Copy quiet>The line starts with the first sale.</Copy>
        )}
      </Card>
    </Section>
  )
})
