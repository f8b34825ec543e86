import type { Command } from 'commander'

const actions = () => import('./actions')

export function addModerationCommands(program: Command) {
  const reports = program.command('reports').description('review what members reported')
  reports
    .command('list', { isDefault: true })
    .description('list the hidden posts, and the posts and comments with open reports')
    .action(async () => (await actions()).listReports())
  reports
    .command('restore <post-id>')
    .description('show a post again and dismiss its reports')
    .action(async (id: string) => (await actions()).restorePost(id))
  reports
    .command('remove <post-id>')
    .description('delete a post with its comments, likes and photos')
    .action(async (id: string) => (await actions()).removePost(id))

  const comments = program.command('comments').description('find, keep or remove a comment')
  comments
    .command('list <member>')
    .description('list the comments of a member, given by id or nickname')
    .action(async (member: string) => (await actions()).listComments(member))
  comments
    .command('keep <comment-id>')
    .description("dismiss a comment's reports")
    .action(async (id: string) => (await actions()).keepComment(id))
  comments
    .command('remove <comment-id>')
    .description('delete any comment')
    .action(async (id: string) => (await actions()).removeComment(id))

  const members = program.command('members').description('suspend or reinstate a member')
  members
    .command('suspended', { isDefault: true })
    .description('list the suspended members')
    .action(async () => (await actions()).listSuspended())
  members
    .command('suspend <member>')
    .description('stop a member, given by id or nickname, from writing in the feed')
    .action(async (member: string) => (await actions()).suspend(member))
  members
    .command('reinstate <member>')
    .description('let a suspended member write again')
    .action(async (member: string) => (await actions()).reinstate(member))
}
