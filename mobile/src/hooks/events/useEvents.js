export * from '../../queries/events.js'
