import Comparison from './Comparison';
import Panel from './Panel';

export default function RecentPanel({ stats }) {
  const period = (name, label) => ({ name, label, range: stats.windows[name], ...stats[name] });

  return (
    <Panel
      title="Recent change"
      detail="Sessions, and their average relief in points"
      isEmpty={stats.totalSessions === 0}
      emptyText="Your weeks and months will sit side by side here"
    >
      <Comparison
        now={period('last7Days', 'Last 7 days')}
        earlier={period('previous7Days', 'The 7 before')}
      />
      <Comparison
        now={period('thisMonth', 'This month so far')}
        earlier={period('lastMonth', 'Last month')}
      />
    </Panel>
  );
}
